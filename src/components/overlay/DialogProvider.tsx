import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  ChoiceList,
  ConfirmationButtons,
  type ChoiceListProps,
  type ConfirmationLabels,
} from './dialogContent';
import { Sheet } from './Sheet';
import type { SheetPanelProps } from './SheetPanel';

interface DialogHeading {
  title: string;
  message?: string;
}

type SheetOptions = DialogHeading & Pick<SheetPanelProps, 'isContentDraggable'>;

interface DialogOptions<Value> extends SheetOptions {
  renderContent(resolve: (value: Value | null) => void): ReactNode;
}

export interface Dialogs {
  /** Resolves to false if the user cancels or dismisses the sheet. */
  confirm(options: DialogHeading & ConfirmationLabels): Promise<boolean>;
  /** Resolves to null if the user dismisses the sheet. */
  choose<Value>(options: DialogHeading & ChoiceListProps<Value>): Promise<Value | null>;
  /** Shows any content in a sheet. Resolves to null if the user dismisses it. */
  present<Value>(options: DialogOptions<Value>): Promise<Value | null>;
}

interface Dialog {
  id: number;
  sheetOptions: SheetOptions;
  isOpen: boolean;
  content: ReactNode;
  dismiss(): void;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const latestDialog = useRef<Dialog | null>(null);

  const present = useCallback(
    <Value,>({ renderContent, ...sheetOptions }: DialogOptions<Value>) =>
      new Promise<Value | null>((resolvePromise) => {
        const id = (latestDialog.current?.id ?? 0) + 1;
        function resolve(value: Value | null): void {
          setDialog((current) => (current?.id === id ? { ...current, isOpen: false } : current));
          resolvePromise(value);
        }

        latestDialog.current?.dismiss();
        latestDialog.current = {
          id,
          sheetOptions,
          isOpen: true,
          content: renderContent(resolve),
          dismiss: () => resolve(null),
        };
        setDialog(latestDialog.current);
      }),
    [],
  );

  const dialogs = useMemo<Dialogs>(
    () => ({
      present,
      choose: ({ title, message, ...listProps }) =>
        present({
          title,
          message,
          renderContent: (resolve) => <ChoiceList {...listProps} onResolve={resolve} />,
        }),
      confirm: async ({ title, message, ...labels }) => {
        const isConfirmed = await present<boolean>({
          title,
          message,
          renderContent: (resolve) => <ConfirmationButtons {...labels} onResolve={resolve} />,
        });
        return isConfirmed === true;
      },
    }),
    [present],
  );

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && (
        <Sheet
          key={dialog.id}
          {...dialog.sheetOptions}
          isOpen={dialog.isOpen}
          onClose={dialog.dismiss}
        >
          {dialog.content}
        </Sheet>
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires an OverlayProvider ancestor');
  return dialogs;
}
