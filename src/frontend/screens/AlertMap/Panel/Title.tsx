import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {CATEGORY_ICONS, categoryNames} from '../../../components/categories';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatAge, formatDistance} from '../../../format';
import {useNow} from '../../../hooks/useNow';
import {defineMessages} from '../../../messages';
import {space} from '../../../theme';
import {useAlert} from '../liveMap';

const messages = defineMessages({
  facts: {
    id: 'panel.facts',
    defaultMessage: '{category} · raised {age} · {radius} radius',
  },
  unverified: {
    id: 'panel.unverified',
    defaultMessage: 'Unverified: several people have blocked its creator.',
  },
});

export function Title(): ReactNode {
  const intl = useIntl();
  const {title, category, createdAt, radiusM, unverified} = useAlert();
  const now = useNow();
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Icon name={CATEGORY_ICONS[category]} />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="small" color="secondary">
        {intl.formatMessage(messages.facts, {
          category: intl.formatMessage(categoryNames[category]),
          age: formatAge(intl, Date.parse(createdAt), now),
          radius: formatDistance(intl, radiusM),
        })}
      </Text>
      {unverified && (
        <Text variant="smallLabel" color="danger">
          {intl.formatMessage(messages.unverified)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: 2},
  line: {flexDirection: 'row', gap: space.small},
  title: {flex: 1},
});
