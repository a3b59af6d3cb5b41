import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {Text} from './Text';

export function SectionHeading({children}: {children: string}): ReactNode {
  return (
    <Text variant="subheading" role="heading" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.large,
    paddingTop: space.large,
    paddingBottom: space.tiny,
  },
});
