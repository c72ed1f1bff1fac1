import { palettes, type ColorScheme } from '@hansojeol/design/tokens';
import { mapKeys, mapValues } from 'es-toolkit/object';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

const SchemeContext = createContext<ColorScheme>('light');

const variables = mapValues(palettes, palette => vars(mapKeys(palette, (_, role) => `--${role}`)));

export const useScheme = () => use(SchemeContext);

/** For what takes a colour rather than a class: icons, SVG and animated styles. */
export const usePalette = () => palettes[useScheme()];

interface Props {
  choice: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1 bg-page" style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
