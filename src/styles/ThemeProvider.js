import {Ionicons} from '@react-native-vector-icons/ionicons';
import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from './libraryThemes';
import {darkTheme, lightTheme} from './theme';
import {ThemeContext} from './index';

const PAPER_SETTINGS = {
  icon: ({name, color, size}) => (
    <Ionicons name={name} color={color} size={size} />
  ),
};

/** The only subscriber to the color scheme, so every component changes in one render. */
export default function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
