import { useDispatch, useSelector } from 'react-redux';
import { selectLanguage } from '../../state/selectors/appSelectors';
import { setLanguage } from '../../state/settingsSlice';
import { OptionPicker } from './OptionPicker';

// Each language is named in itself, so that it can be found from the other.
const OPTIONS = [
  { value: 'zhHant', label: '中文' },
  { value: 'en', label: 'English' },
];

export function LanguagePicker() {
  const dispatch = useDispatch();
  return (
    <OptionPicker
      testIDPrefix="language"
      options={OPTIONS}
      value={useSelector(selectLanguage)}
      onChange={language => dispatch(setLanguage(language))}
    />
  );
}
