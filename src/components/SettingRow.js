import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SETTING_FIELDS } from '../rules/settings';
import { selectSettings } from '../store/selectors';
import { saveSettings } from '../store/settingsActions';
import FormSheet from './FormSheet';
import MenuRow from './MenuRow';
import Words from './Words';

/** Shows one setting, and edits it in a sheet that says what it is `about`. */
export default function SettingRow({ name, icon, about, unit, show = SETTING_FIELDS[name].show }) {
  const dispatch = useDispatch();
  const value = useSelector(selectSettings)[name];
  const [open, setOpen] = useState(false);
  const field = SETTING_FIELDS[name];
  return (
    <>
      <MenuRow
        icon={icon}
        title={field.label}
        value={value ? show(value) : 'Not set'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          title={field.label}
          fields={[{ ...field, unit }]}
          record={{ [name]: value || null }}
          onSave={(values) => dispatch(saveSettings(values))}
          onClose={() => setOpen(false)}
        >
          <Words look="note">{about}</Words>
        </FormSheet>
      )}
    </>
  );
}
