import { parseInviteCode } from '@safi/core/account';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { CodeStep } from '../components/join/CodeStep';
import { ConfirmationStep } from '../components/join/ConfirmationStep';

/** A link only previews its invite: joining always takes a tap. */
export function JoinLedgerScreen({ route }: ScreenProps<'JoinLedger'>): ReactNode {
  const { serverFunctions } = useServices();
  const linkedCode = parseInviteCode(route.params?.code ?? '');
  const preview = useMutation({
    mutationFn: (code: string) => serverFunctions.callFunction('previewInvite', { code }),
  });
  const { mutate: previewCode } = preview;

  useEffect(() => {
    if (linkedCode) previewCode(linkedCode);
  }, [linkedCode, previewCode]);

  if (preview.isSuccess)
    return <ConfirmationStep code={preview.variables} invite={preview.data} onCancel={preview.reset} />;
  return (
    <CodeStep
      key={linkedCode}
      initialCode={linkedCode}
      isBusy={preview.isPending}
      error={preview.error}
      onSubmit={previewCode}
    />
  );
}
