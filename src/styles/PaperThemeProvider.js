import {Ionicons} from '@react-native-vector-icons/ionicons';
import {useMemo} from 'react';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme} from './libraryThemes';
import {useTheme} from './index';

const PAPER_SETTINGS = {
  icon: ({name, color, size}) => (
    <Ionicons name={name} color={color} size={size} />
  ),
};

export default function PaperThemeProvider({children}) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
