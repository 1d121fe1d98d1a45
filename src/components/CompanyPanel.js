import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { selectSettings } from '../store/selectors';
import { chooseLogo, removeLogo } from '../store/settingsActions';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';
import SettingRow from './SettingRow';
import StoredImage from './StoredImage';

export default function CompanyPanel() {
  const dispatch = useDispatch();
  const { logoPath } = useSelector(selectSettings);
  const { confirm } = usePrompts();
  const { run } = useTask();

  async function remove() {
    const question = { title: 'Remove the logo?', message: 'New PDFs are made without it.' };
    if (await confirm({ ...question, action: 'Remove', danger: true }))
      run(() => dispatch(removeLogo()));
  }

  return (
    <MenuPanel title="Company">
      <SettingRow
        name="companyName"
        icon="business-outline"
        about="It heads your trip PDFs and reports."
      />
      <MenuRow
        icon="image-outline"
        title="Logo"
        value={logoPath ? undefined : 'Not set'}
        trailing={
          logoPath && <StoredImage path={logoPath} label="Company logo" style={styles.logo} />
        }
        onPress={() => run(() => dispatch(chooseLogo()))}
      />
      {logoPath && (
        <MenuRow icon="trash-outline" tone="danger" title="Remove logo" onPress={remove} />
      )}
    </MenuPanel>
  );
}

const styles = StyleSheet.create({
  logo: { width: 88, height: 44 },
});
