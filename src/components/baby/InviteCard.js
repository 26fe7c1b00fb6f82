import { checkEmail } from '@cradlenote/core/validation/account.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext.js';
import { useAction, useAttempt } from '../../hooks/useAction.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useServerForm } from '../../hooks/useServerForm.js';
import { createInvite, mailInvite } from '../../store/online.js';
import { showToast } from '../../store/view.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Submit from '../form/Submit.js';
import { EmailField } from '../form/TextField.js';
import { Line } from '../Layout.js';
import { Failure } from '../Notice.js';
import Text from '../Text.js';

const Invite = ({ baby, code, expiresAt }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { sharing } = useServices();
  const until = useFormat().moment(expiresAt, useToday());
  const message = `Share ${baby.name}'s log with me in the Cradlenote app: choose "Join with code" and enter ${code}`;
  const form = useServerForm(checkEmail, { email: '' }, async ({ email }) => {
    await dispatch(mailInvite({ code, email }));
    dispatch(showToast({ text: `Code sent to ${email}` }));
  });

  return (
    <>
      <Text
        testID="invite-code"
        selectable
        variant="figure"
        colour="primary"
        centred
        style={{ letterSpacing: 8 }}
      >
        {code}
      </Text>
      <Text variant="small" colour="muted" centred>{`It works once, until ${until}.`}</Text>
      <Line>
        <Button
          grow
          look="soft"
          icon="message-text-outline"
          title="Text it"
          onPress={() => attempt(() => sharing.sendSms(message))}
        />
        <Button
          grow
          look="soft"
          icon="share-variant"
          title="Share"
          onPress={() => attempt(() => sharing.shareText(message))}
        />
      </Line>
      <EmailField label="Your partner's e-mail" autoComplete="off" {...form.field('email')} />
      <Submit form={form} look="soft" icon="email-outline" title="Send by e-mail" />
    </>
  );
};

const InviteCard = ({ baby }) => {
  const dispatch = useDispatch();
  const [invite, setInvite] = useState(null);
  const { run, busy, error } = useAction(async () =>
    setInvite(await dispatch(createInvite({ babyId: baby.id }))),
  );

  return (
    <Card title="Invite your partner">
      {invite ? (
        <Invite baby={baby} {...invite} />
      ) : (
        <Text colour="muted">
          With a code from you, they can see and log everything for this baby on their own phone.
        </Text>
      )}
      <Failure error={error} />
      <Button
        look={invite ? 'plain' : 'filled'}
        title={invite ? 'Make a new code' : 'Create invite'}
        busy={busy}
        onPress={run}
      />
    </Card>
  );
};

export default InviteCard;
