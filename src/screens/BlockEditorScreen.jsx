import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorSheet } from '../components/form/EditorSheet';
import { useEditorForm } from '../components/form/useEditorForm';
import { MissingSheet } from '../components/MissingContent';
import { createId } from '../domain/createId.js';
import { formatDateRange } from '../domain/dateFormat.js';
import {
  blockFormSchema,
  getBlockFields,
  getBlockValues,
  getNewBlockValues,
} from '../domain/forms/blockForm.js';
import { pickChangedFields } from '../domain/rowChanges.js';
import { useBlocks } from '../hooks/useBlocks';
import { useSaveChanges } from '../hooks/useSaveChanges';
import { useToday } from '../hooks/useToday';
import { useTravelLegs } from '../hooks/useTravelLegs';
import { BlockFields } from './BlockEditor/BlockFields';
import { BlockTravel } from './BlockEditor/BlockTravel';

/** Params: `blockId` to edit a block, or the `date` of a new one (today without it). */
export function BlockEditorScreen({ route }) {
  const { data: blocks } = useBlocks();
  const { data: legs } = useTravelLegs();
  return blocks && legs ? <BlockLookup blocks={blocks} legs={legs} {...route.params} /> : null;
}

/** Keeps the block as it was opened, so that a sync never replaces what the user is typing. */
function BlockLookup({ blocks, legs, blockId, date }) {
  const [block] = useState(() => blocks.find(({ id }) => id === blockId));
  if (blockId && !block) {
    return <MissingSheet />;
  }
  return <BlockForm block={block} date={date} legs={legs.filter(leg => leg.blockId === blockId)} />;
}

function BlockForm({ block, date, legs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const [blockId] = useState(() => block?.id ?? createId());
  const form = useEditorForm({
    schema: blockFormSchema,
    defaultValues: block ? getBlockValues(block) : getNewBlockValues(date ?? today),
  });
  const isNewTrip = useWatch({ control: form.control, name: 'type' }) === 'travel' && !block;

  const saveChange = change =>
    saveChanges([{ entity: 'personalBlock', entityId: blockId, ...change }]);

  const saveBlock = async values => {
    const fields = getBlockFields(values);
    await saveChange(
      block
        ? { operation: 'update', fields: pickChangedFields(fields, block) }
        : { operation: 'create', fields },
    );
  };

  const saveAndAddTravel = async values => {
    await saveBlock(values);
    navigation.replace('TravelLegEditor', { blockId });
    return false;
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={t('common.personal')}
      title={t(block ? 'block.editTitle' : 'block.newTitle')}
      onSave={saveBlock}
      secondarySave={isNewTrip && { label: t('block.saveAndAddTravel'), onSave: saveAndAddTravel }}
      deletion={
        block && {
          label: t('block.delete'),
          title: t('block.deleteTitle'),
          message: t('block.deleteMessage', {
            context: legs.length > 0 ? 'withLegs' : undefined,
            type: t(`common.blockType.${block.type}`),
            dates: formatDateRange(block),
          }),
          onDelete: () => saveChange({ operation: 'delete' }),
        }
      }
    >
      <BlockFields />
      {block && <BlockTravel blockId={blockId} legs={legs} />}
    </EditorSheet>
  );
}
