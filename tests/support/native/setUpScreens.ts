// What drawing the app needs beyond setUp.ts. Import it before the app.
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Does Metro's work, so that classes become the styles that a phone gets.
jest.mock('../../../global.css', () => {
  const { execFileSync } = jest.requireActual('node:child_process');
  const { Platform } = jest.requireActual('react-native');
  const { cssToReactNativeRuntime } = jest.requireActual('react-native-css-interop/dist/css-to-rn');
  const { injectData } = jest.requireActual('react-native-css-interop/dist/runtime/native/styles');
  const tailwind = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  const css = execFileSync(process.execPath, tailwind, { env, stdio: 'pipe' });
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  // NativeWind leaves React Native's components unwrapped in tests unless this is loaded.
  return jest.requireActual('react-native-css-interop/dist/runtime/components');
});

// Nothing is laid out here, and the list draws no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
