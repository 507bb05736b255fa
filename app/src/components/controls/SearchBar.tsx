import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {radius, shadows, sizes, space} from '../../constants/metrics';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {BareInput, type BareInputProps} from './BareInput';
import {IconButton} from './IconButton';

type Props = Pick<BareInputProps, 'ref' | 'autoFocus' | 'onSubmitEditing'> & {
  /** The placeholder, and the name that a screen reader gives it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchBar = ({label, ...input}: Props): ReactElement => {
  const {colors} = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Search size={sizes.icon} color={colors.brandText} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderWidth: 1,
    borderRadius: radius.dialog,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  focused: {borderColor: colors.brandText},
  input: {minHeight: sizes.search - 2},
}));
