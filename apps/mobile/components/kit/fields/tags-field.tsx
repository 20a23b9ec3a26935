import { cleanLine, distinctNames } from '@rung/shared/core';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../button';
import { ChipRow, ChoiceChip } from '../chip';
import { InputBox } from '../input-box';
import { FieldFrame, useBoundField, type FieldProps } from './field-frame';
import { Suggestions, type SuggestionSource } from './suggestions';

interface TagOptions {
  placeholder?: string;
  limit?: number;
  suggest?: SuggestionSource;
}

const namesIn = (typed: string): string[] => typed.split(',').map(cleanLine).filter(Boolean);

/** A list of short names. Enter or a comma ends one, and text left in the box counts too, so Save never drops it. */
export function TagsField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder,
  limit,
  suggest,
  ...frame
}: FieldProps<Values, Output> & TagOptions): ReactElement {
  const { value, onChange, focusRef, error } = useBoundField<string[], Values, Output>({ control, name });
  const [box, setBox] = useState({ typed: '', pending: '' });
  const all = value ?? [];
  const tags = all.filter((tag) => tag !== box.pending);
  // The form may have been reset, or saved, since the text was typed.
  const typed = box.pending === '' || all.includes(box.pending) ? box.typed : '';

  function update(finished: string[], text: string): void {
    const kept = distinctNames(finished);
    const next = distinctNames([...kept, ...namesIn(text)]);
    setBox({ typed: text, pending: next[kept.length] ?? '' });
    onChange(next);
  }

  function type(text: string): void {
    const cut = text.lastIndexOf(',') + 1;
    update([...tags, ...namesIn(text.slice(0, cut))], text.slice(cut).trimStart());
  }

  const finish = (): void => update(all, '');
  return (
    <FieldFrame {...frame} error={error} counter={limit ? `${all.length} / ${limit}` : undefined}>
      <InputBox
        ref={focusRef}
        label={frame.label}
        placeholder={placeholder}
        value={typed}
        onChangeText={type}
        onSubmitEditing={finish}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        invalid={error !== undefined}
        trailing={
          typed !== '' && (
            <IconButton label={`Add ${typed}`} icon="add-circle" tone="accent" onPress={finish} />
          )
        }
      />
      {suggest && typed !== '' && (
        <Suggestions
          typed={typed}
          source={suggest}
          taken={tags}
          onPick={(picked) => update([...tags, picked], '')}
        />
      )}
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <ChoiceChip
              key={tag}
              selected
              label={tag}
              spokenLabel={`Remove ${tag}`}
              trailingIcon="close"
              onPress={() =>
                update(
                  tags.filter((other) => other !== tag),
                  typed,
                )
              }
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}
