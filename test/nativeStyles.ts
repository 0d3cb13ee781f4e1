import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Gives `className` its native styles, as Metro does, in each test of the calling file. */
export function enableNativeStyles(): void {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  beforeEach(() => {
    setupAllComponents();
    registerCSS(css, { inlineRem: 16 });
  });
}
