import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogCard } from './DialogCard';
import { DialogLayer } from './DialogLayer';

export interface Deletion {
  title: string;
  text?: string;
  /** The button's word, where "Delete" is not it. */
  verb?: string;
  onDelete(): void;
}

/** Asks before something on this phone is thrown away. */
export function DeleteDialog(props: Deletion & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    text = t('common.cannotUndo'),
    verb = t('common.delete'),
    onDelete,
    onClose,
  } = props;
  const onPress = (): void => {
    onClose();
    onDelete();
  };
  return (
    <DialogLayer name={title} onClose={onClose}>
      <DialogCard
        {...{ title, text, onClose }}
        icon="trash"
        actions={[{ text: verb, look: 'dangerOnNavy', onPress }]}
      />
    </DialogLayer>
  );
}
