import { createEditScreen } from '@/components/records/createEditScreen';
import { ThemeForm } from '@/components/themes/ThemeForm';
import { useTheme } from '@/hooks/useThemes';

export default createEditScreen('themes.title', useTheme, (theme) => <ThemeForm theme={theme} />);
