import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/metrics';
import {Column} from '../layout/Column';
import {Notice, type NoticeProps} from './Notice';

/** A notice spaced to sit under a header, for `ScreenNoticeContext`. */
export const ScreenNotice = (props: NoticeProps): ReactElement => (
  <Column style={styles.column}>
    <Notice {...props} />
  </Column>
);

const styles = StyleSheet.create({
  column: {paddingTop: space.sm, paddingBottom: space.xs},
});
