import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditableEvent } from '../components/EditableEvent';
import { useDiscardPrompt } from '../components/form/useDiscardPrompt';
import { showToast } from '../components/Toast';
import { useAction } from '../hooks/useAction';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useServices } from '../hooks/useServices';
import { PasteStep } from './PasteTimetable/PasteStep';
import { ReviewStep } from './PasteTimetable/ReviewStep';
import { useReview } from './PasteTimetable/useReview';

/** Pasted text becomes sessions after a preview. Params: `eventId`. */
export function PasteTimetableScreen({ route }) {
  return (
    <EditableEvent eventId={route.params.eventId}>
      {eventDetail => <PasteFlow eventDetail={eventDetail} />}
    </EditableEvent>
  );
}

function PasteFlow({ eventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { haptics } = useServices();
  const [text, setText] = useState('');
  const [isReviewing, setIsReviewing] = useState(false);
  const review = useReview(eventDetail);
  const runWithoutPrompt = useDiscardPrompt(text.trim() !== '');

  const save = useAction(changes =>
    runWithoutPrompt(async () => {
      await saveChanges(changes);
      haptics.notifySuccess();
      navigation.goBack();
      showToast({ message: t('timetable.review.saved') });
    }),
  );

  const handlePreview = () => {
    if (text !== review.text) {
      review.readText(text);
    }
    setIsReviewing(true);
  };

  return isReviewing ? (
    <ReviewStep
      eventDetail={eventDetail}
      review={review}
      save={save}
      onEditText={() => setIsReviewing(false)}
    />
  ) : (
    <PasteStep
      eventDetail={eventDetail}
      text={text}
      hasCorrections={review.hasCorrections}
      onChangeText={setText}
      onPreview={handlePreview}
    />
  );
}
