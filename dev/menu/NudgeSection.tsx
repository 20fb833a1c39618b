import { getErrorMessage } from '../../src/api';
import { ListGroup, ListRow, SectionHeader } from '../../src/components';
import { devApi } from '../devApi';

const DESCRIPTION = 'Normally runs at 19:00';
const NO_NUDGE_TEXT = 'Nothing to send, or today’s was sent';

export function NudgeSection({ onSend }: { onSend: () => void }) {
  const [runScan, { data, error, isLoading }] = devApi.useRunNudgeScanMutation();
  const status = data ? NO_NUDGE_TEXT : DESCRIPTION;

  async function handlePress() {
    const result = await runScan();
    if (result.data?.nudges.length) onSend();
  }

  return (
    <>
      <SectionHeader title="Proactive coaching" />
      <ListGroup>
        <ListRow
          icon="pulse-outline"
          title="Run the nudge scan"
          subtitle={error ? getErrorMessage(error) : status}
          isDisabled={isLoading}
          onPress={handlePress}
        />
      </ListGroup>
    </>
  );
}
