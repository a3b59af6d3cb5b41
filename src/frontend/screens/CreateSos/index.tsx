import {nanoid} from 'nanoid';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmergencyNote} from '../../components/EmergencyNote';
import {ErrorText} from '../../components/ErrorText';
import {FormScreen} from '../../components/form/FormScreen';
import {LeaveQuestion} from '../../components/form/LeaveQuestion';
import {useIsPreparingPhoto} from '../../components/form/PhotoField';
import {PublicNote} from '../../components/form/PublicNote';
import {useAccount} from '../../hooks/server/account';
import {usePublishAlert} from '../../hooks/server/alerts';
import {useStartingPin} from '../../hooks/useStartingPin';
import {defineMessages} from '../../messages';
import type {ScreenProps} from '../../navigation/routes';
import {ApiError} from '../../sync/apiError';
import {SendPhoto} from './SendPhoto';
import {SosFields} from './SosFields';
import {useSosForm} from './sosForm';

export {EditSosScreen} from './EditSos';

const messages = defineMessages({
  publish: {id: 'sos.publish', defaultMessage: 'Publish'},
  public: {
    id: 'sos.public',
    defaultMessage:
      'The pin and your contact are public. If the pin is on your home, move it.',
  },
  mayBeOut: {
    id: 'sos.mayBeOut',
    defaultMessage:
      'If the signal dropped just as you published, the alert may be out. Check My Alerts.',
  },
  offline: {
    id: 'sos.offline',
    defaultMessage: "You're offline — call emergency services if in danger.",
  },
});

const STARTING_RADIUS_M = 500;

export function CreateSosScreen({
  navigation,
}: ScreenProps<'CreateSos'>): ReactNode {
  const {formatMessage} = useIntl();
  // One id for every try, so that a double tap or a retry makes one alert.
  const [id] = useState(() => nanoid());
  const publish = usePublishAlert();
  const isPreparingPhoto = useIsPreparingPhoto();
  const {control, handleSubmit, getValues, setValue, formState} = useSosForm({
    title: '',
    description: '',
    radiusM: STARTING_RADIUS_M,
    contact: useAccount().contact,
    photo: null,
  });
  useStartingPin(place => {
    if (!getValues('place')) setValue('place', place, {shouldValidate: true});
  });

  const openMap = () => navigation.replace('AlertMap', {alertId: id});
  const photo = getValues('photo');
  if (publish.isSuccess && photo && 'uri' in photo)
    return <SendPhoto alertId={id} uri={photo.uri} onDone={openMap} />;

  const isUnanswered = publish.error && ApiError.from(publish.error).isOffline;
  const error = isUnanswered
    ? {message: formatMessage(messages.offline)}
    : publish.error;
  return (
    <FormScreen
      dock={
        <>
          {error ? (
            <ErrorText error={error} />
          ) : (
            <PublicNote>{formatMessage(messages.public)}</PublicNote>
          )}
          <Button
            tone="danger"
            icon="bullhorn"
            label={formatMessage(messages.publish)}
            busy={publish.isPending || isPreparingPhoto}
            onPress={handleSubmit(({place, photo, ...fields}) =>
              publish.mutate({id, ...fields, ...place}),
            )}
          />
          <LeaveQuestion
            isDirty={Object.keys(formState.dirtyFields).length > 0}
            isSaved={publish.isSuccess}
            message={
              isUnanswered ? formatMessage(messages.mayBeOut) : undefined
            }
            onSaved={openMap}
          />
        </>
      }>
      <EmergencyNote />
      <SosFields control={control} />
    </FormScreen>
  );
}
