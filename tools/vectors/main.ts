import { writeFileSync } from 'node:fs';
import { buildVectors } from './buildVectors';

void buildVectors().then((text) => writeFileSync('docs/protocol-vectors.json', text));
