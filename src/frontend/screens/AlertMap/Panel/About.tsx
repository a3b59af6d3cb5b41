import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Contact} from '../../../components/Contact';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {defineMessages} from '../../../messages';
import {space} from '../../../theme';
import {useAlert} from '../liveMap';

/** A longer description is folded, so that it does not push the gaps out of sight. */
const FOLD = {characters: 200, lines: 4};

const messages = defineMessages({
  more: {id: 'about.more', defaultMessage: 'Read all'},
  photo: {id: 'about.photo', defaultMessage: 'Photo: {title}'},
  creator: {id: 'about.creator', defaultMessage: 'Raised by {name}'},
});

export function About(): ReactNode {
  const {formatMessage} = useIntl();
  const {title, description, photoRef, creatorName, contact} = useAlert();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = !isUnfolded && description.length > FOLD.characters;
  return (
    <View style={styles.about}>
      {description ? (
        <Text numberOfLines={isFolded ? FOLD.lines : undefined}>
          {description}
        </Text>
      ) : null}
      {isFolded && (
        <Button
          variant="text"
          label={formatMessage(messages.more)}
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {photoRef && (
        <Photo
          source={{photoRef}}
          label={formatMessage(messages.photo, {title})}
        />
      )}
      <Text variant="small" color="secondary">
        {formatMessage(messages.creator, {name: creatorName})}
      </Text>
      {contact ? <Contact value={contact} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({about: {gap: space.small}});
