import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {Blobs} from '../../assets/Blobs';
import {radius, shadows, space, widths} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {Logo} from '../display/Logo';
import {Text} from '../display/Text';
import {Screen} from './Screen';
import {Stack} from './Stack';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
}>;

/** A centred card with the logo, over blobs: the way into the app. */
export const BlobScreen = ({
  title,
  subtitle,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Screen backdrop={<Blobs />}>
      <Stack style={styles.center}>
        <View style={styles.card}>
          <Stack align="center" gap="gutter">
            <Logo />
            <Stack gap="sm">
              <Text variant="title" level={1} centered>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted" centered>
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
          </Stack>
          {children}
        </View>
      </Stack>
    </Screen>
  );
};

const useStyles = themedStyles(colors => ({
  center: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  card: {
    width: '100%',
    maxWidth: widths.dialog,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xl,
    paddingBottom: space.section,
    borderWidth: 1,
    borderRadius: radius.feature,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
