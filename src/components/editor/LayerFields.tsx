import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choices } from '@/src/components/ui/Choices';
import { Notice } from '@/src/components/ui/Notice';
import { Slider } from '@/src/components/ui/Slider';
import { Text } from '@/src/components/ui/Text';
import { ToolButton } from '@/src/components/ui/ToolButton';
import { stackOf, type Edit, type LayerField } from '@/src/core/design/edits';
import { newId } from '@/src/core/design/ids';
import { colorsOf, SLOTS } from '@/src/core/design/palettes';
import {
  DEPTH,
  LAYER_KINDS,
  MAX_LAYERS,
  MOTIF_KINDS,
  MOTIF_SCALE,
  SCALLOPS_PER_DIVISION,
} from '@/src/core/design/schema';
import type { Design, Layer } from '@/src/core/design/schema';
import { copiesOf } from '@/src/core/figure/measures';
import { useEditor, useShownValue } from '@/src/hooks/useEditor';
import { SlotPicker } from './SlotPicker';
import { useDragEdit } from './useDragEdit';

const RANGES = { rInner: { min: 0, max: 0.99 }, rOuter: { min: 0.01, max: 1 }, depth: DEPTH, motifScale: MOTIF_SCALE };
const SLOTS_OR_NONE = [...SLOTS, null];
const percent = (fraction: number) => Math.round(fraction * 100);

function FieldSlider({ id, field }: { id: string; field: keyof typeof RANGES }) {
  const { t } = useTranslation();
  const value = useShownValue(
    useCallback(({ layers }) => layers.find((layer) => layer.id === id)?.[field] ?? 0, [field, id]),
  );
  const actions = useDragEdit(useCallback((to) => ({ type: 'field', id, field, value: to / 100 }), [field, id]));
  const { min, max } = RANGES[field];
  return (
    <Slider
      label={t(`fields.${field}`)}
      value={percent(value)}
      min={percent(min)}
      max={percent(max)}
      suffix="%"
      actions={actions}
    />
  );
}

interface LayerFieldsProps {
  design: Design;
  layer: Layer;
}

function LayerTools({ design, layer }: LayerFieldsProps) {
  const { t } = useTranslation();
  const { commit } = useEditor();
  const { id } = layer;
  const [at, count] = [stackOf(design).indexOf(layer), design.layers.length];
  return (
    <>
      <View className="flex-row rounded-xl border border-border bg-surface">
        <ToolButton
          icon="arrow-up"
          label={t('editor.moveUp')}
          disabled={at === count - 1}
          onPress={() => commit({ type: 'move', id, to: at + 1 })}
        />
        <ToolButton
          icon="arrow-down"
          label={t('editor.moveDown')}
          disabled={at === 0}
          onPress={() => commit({ type: 'move', id, to: at - 1 })}
        />
        <ToolButton
          icon="copy"
          label={t('designs.duplicate')}
          disabled={count >= MAX_LAYERS}
          onPress={() => commit({ type: 'duplicate', id: newId(), of: id })}
        />
        <ToolButton icon="trash" label={t('common.delete')} onPress={() => commit({ type: 'delete', id })} />
      </View>
      {count >= MAX_LAYERS && <Notice text={t('editor.full', { max: MAX_LAYERS })} />}
    </>
  );
}

/** The Layer Sheet: only the fields that show in a layer of this kind. */
export function LayerFields({ design, layer }: LayerFieldsProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { id, kind } = layer;
  const { symmetry } = design;
  const round = kind === 'disc' || kind === 'ring';
  const colors = colorsOf(design);

  const bind = <F extends Exclude<LayerField, 'visible'>>(field: F) => ({
    label: t(`fields.${field}` as const satisfies `fields.${Exclude<LayerField, 'visible'>}`) as string,
    value: layer[field],
    onChange: (value: Layer[F]) => editor.commit({ type: 'field', id, field, value } as Edit),
  });
  const turned = Math.abs(layer.rotationStep % 2);
  const rotations = [
    { value: turned ? 0 : layer.rotationStep, label: t('fields.onPoints') },
    { value: turned ? layer.rotationStep : 1, label: t('fields.betweenPoints') },
  ];

  return (
    <>
      <LayerTools design={design} layer={layer} />
      {kind === 'motif' && (
        <Choices
          {...bind('motifKind')}
          options={MOTIF_KINDS.map((value) => ({ value, label: t(`motifs.${value}`) }))}
        />
      )}
      <FieldSlider id={id} field="rOuter" />
      {kind !== 'disc' && <FieldSlider id={id} field="rInner" />}
      {kind === 'star' && <FieldSlider id={id} field="depth" />}
      {kind === 'motif' && <FieldSlider id={id} field="motifScale" />}
      <SlotPicker {...bind('fillSlot')} colors={colors} options={SLOTS} />
      {!round && <SlotPicker {...bind('accentSlot')} colors={colors} options={SLOTS_OR_NONE} />}
      <SlotPicker {...bind('strokeSlot')} colors={colors} options={SLOTS_OR_NONE} />
      {(kind === 'star' || kind === 'rosette') && (
        <Choices
          {...bind('multiplier')}
          options={([1, 2] as const).map((value) => ({ value, label: `${value * symmetry}` }))}
        />
      )}
      {kind === 'scallop' && (
        <Choices
          {...bind('scallops')}
          options={SCALLOPS_PER_DIVISION.map((k) => ({ value: k * symmetry, label: `${k * symmetry}` }))}
        />
      )}
      {!round && <Choices {...bind('rotationStep')} options={rotations} />}
      {!round && copiesOf(layer, symmetry) % (2 * symmetry) === 0 && (
        <Text variant="small" tone="secondary">
          {t('fields.noRotation')}
        </Text>
      )}
      <Choices {...bind('kind')} options={LAYER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))} />
    </>
  );
}
