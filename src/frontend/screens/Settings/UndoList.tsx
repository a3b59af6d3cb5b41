import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {Text} from '../../components/Text';
import {space} from '../../theme';

type Props = {
  heading: string;
  whenEmpty: string;
  rows: {id: string; icon: IconName; title: string; excerpt?: string}[];
  undoLabel: string;
  /** Takes a row's id. */
  undo: UseMutationResult<unknown, Error, string>;
};

/** What the user has put out of sight, each with a button that brings it back. */
export function UndoList({
  heading,
  whenEmpty,
  rows,
  undoLabel,
  undo,
}: Props): ReactNode {
  return (
    <View>
      <SectionHeading>{heading}</SectionHeading>
      {rows.length === 0 && (
        <Text color="secondary" style={styles.empty}>
          {whenEmpty}
        </Text>
      )}
      {rows.map(({id, excerpt, ...row}) => (
        <ListRow
          key={id}
          {...row}
          trailing={
            <Button
              variant="text"
              label={undoLabel}
              busy={undo.isPending && undo.variables === id}
              onPress={() => undo.mutate(id)}
            />
          }>
          {excerpt && (
            <Text variant="small" color="secondary" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </ListRow>
      ))}
      <ErrorText error={undo.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {paddingHorizontal: space.large, paddingVertical: space.small},
});
