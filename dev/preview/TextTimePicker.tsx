import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import type { TimePickerProps } from '../../src/components/TimePicker';
import { normalizeDigits } from '../../src/domain/text';
import { serializeTimeOfDay } from '../../src/domain/time';

function parseTypedTime(text: string): string | null {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(normalizeDigits(text).trim());
  return match && serializeTimeOfDay({ hour: Number(match[1]), minute: Number(match[2]) });
}

/** Stands in for Android's time dialog, in its keyboard input mode. */
export function TextTimePicker({ label, value, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const time = parseTypedTime(text);
  return createPortal(
    <div className="system layer scrim" role="dialog" aria-label={label}>
      <form
        className="card"
        onSubmit={(event) => {
          event.preventDefault();
          if (time) onConfirm(time);
        }}
      >
        <h2>{label}</h2>
        <input
          type="text"
          dir="ltr"
          aria-label={label}
          autoFocus
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <div className="row">
          <button type="button" onClick={onCancel}>
            {t('common.cancel')}
          </button>
          <button disabled={!time}>{t('common.ok')}</button>
        </div>
      </form>
    </div>,
    document.body,
  );
}
