import type { ReactElement } from 'react';
import { closeActions, useDialogs } from '@/lib/feedback';
import { Button } from './button';
import { IconRow } from './icon-row';
import { Sheet } from './sheet';
import { Text } from './text';

export function DialogHost(): ReactElement {
  const { question, menu } = useDialogs();
  return (
    <>
      {menu && (
        <Sheet flush title={menu.title} onClose={closeActions}>
          {menu.actions.map(({ label, icon, destructive, onPress }) => (
            <IconRow
              key={label}
              label={label}
              icon={icon}
              tone={destructive ? 'danger' : 'accent'}
              trailing={null}
              onPress={() => {
                closeActions();
                return onPress();
              }}
            />
          ))}
        </Sheet>
      )}
      {question && (
        <Sheet
          title={question.title}
          onClose={() => question.answer(false)}
          footer={
            <>
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                variant="secondary"
                className="grow"
                onPress={() => question.answer(false)}
              />
              <Button
                label={question.confirmLabel}
                variant={question.destructive ? 'danger' : 'primary'}
                className="grow"
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          {question.message ? <Text>{question.message}</Text> : null}
        </Sheet>
      )}
    </>
  );
}
