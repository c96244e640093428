import { Stack } from '@/components/common';
import { MailOutcome } from './MailOutcome';
import { ShareReceipt } from './ShareReceipt';

/** What the customer is given for these ovens, all of which are signed for. */
export const CustomerCopy = ({ unitIds }: { unitIds: readonly string[] }) => (
  <Stack gap="s">
    <ShareReceipt unitIds={unitIds} />
    <MailOutcome unitIds={unitIds} />
  </Stack>
);
