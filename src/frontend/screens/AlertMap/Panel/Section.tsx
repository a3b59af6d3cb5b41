import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SectionHeading} from '../../../components/SectionHeading';
import {Text} from '../../../components/Text';
import {space} from '../../../theme';

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {note ? (
        <Text variant="small" color="secondary" style={styles.note}>
          {note}
        </Text>
      ) : null}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.large, paddingBottom: space.tiny},
});
