import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { paperTheme } from '../../utils/theme/libraryThemes';
import { dark, light } from '../../utils/theme/palette';
import { PaletteContext } from '../../utils/theme/themedStyles';
import { Icon, type IconName } from './Icon';

const settings = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} colour={color} size={size} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colours = useColorScheme() === 'dark' ? dark : light;
  const reducedMotion = useReducedMotion();
  const theme = useMemo(() => paperTheme(colours, reducedMotion), [colours, reducedMotion]);
  return (
    <PaletteContext value={colours}>
      <StatusBar barStyle={colours === dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme} settings={settings}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
