import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox } from '../../components/form/InputBox';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat.js';
import { countCharacters } from '../../domain/text.js';
import { getZoneCity } from '../../domain/time.js';
import { MAX_TIMETABLE_LENGTH } from '../../domain/timetableParser.js';
import { typography } from '../../theme';

export function PasteStep({ eventDetail, text, hasCorrections, onChangeText, onPreview }) {
  const { t } = useTranslation();
  const { event, sessions } = eventDetail;
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_TIMETABLE_LENGTH;

  return (
    <Screen
      header={<BackHeader eyebrow={event.name} title={t('timetable.paste.title')} />}
      footer={
        <Button
          label={t('timetable.paste.preview')}
          isDisabled={characterCount === 0 || isTooLong}
          onPress={onPreview}
        />
      }
    >
      <Text color="textMuted">
        {t(sessions.length > 0 ? 'timetable.paste.revisionIntro' : 'timetable.paste.intro')}
      </Text>
      {hasCorrections && <Notice tone="warning" message={t('timetable.paste.resetWarning')} />}
      <FieldFrame
        label={t('timetable.paste.label')}
        hint={t('timetable.paste.hint', { city: getZoneCity(event.venueTz) })}
        errorMessage={isTooLong && t('timetable.reason.textTooLong')}
      >
        <InputBox
          multiline
          aria-label={t('timetable.paste.label')}
          placeholder={t('timetable.paste.example', {
            day: formatDate(event.startDate, 'weekdayDayMonth'),
          })}
          value={text}
          isInvalid={isTooLong}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          style={styles.input}
        />
      </FieldFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { height: 300, fontSize: typography.body.fontSize },
});
