import './page.css';
import { fonts, radius, useColors } from '@boat-logging/app/src/ui/theme';
import { useAppFonts } from '@boat-logging/app/src/ui/use-app-fonts';
import { kebabCase, mapKeys, mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';

const convertToCssVariables = (prefix: string, tokens: Record<string, string>) =>
  mapKeys(tokens, (_value, name) => `--${prefix}-${kebabCase(name)}`);

/** Provides the app's theme to the simulator's style sheets, as `--color-text-muted` and so on. */
export function Page({ children }: { children: ReactNode }) {
  const areFontsLoaded = useAppFonts();
  const variables = {
    ...convertToCssVariables('color', useColors()),
    ...convertToCssVariables('font', fonts),
    ...convertToCssVariables(
      'radius',
      mapValues(radius, (points) => `${points}px`),
    ),
  };
  return (
    <div className="page" style={variables}>
      {areFontsLoaded && children}
    </div>
  );
}
