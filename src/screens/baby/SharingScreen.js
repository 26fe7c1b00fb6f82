import { useDispatch, useSelector } from 'react-redux';
import InviteCard from '../../components/baby/InviteCard.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice, { Failure } from '../../components/Notice.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useConfirm } from '../../context/ConfirmContext.js';
import { useShownBaby } from '../../context/ShownBabyContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useMembers } from '../../hooks/useMembers.js';
import { confirmMembers, removeMember } from '../../store/online.js';
import { selectUser } from '../../store/session.js';

const ROLES = { owner: 'Owner', partner: 'Partner' };

const PartnerActions = ({ baby, partner, isOwner }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const title = isOwner ? `Remove ${partner.displayName}` : 'Leave this log';
  const parting = useAction(async () => {
    const text = `${baby.name}'s log is cleared from ${isOwner ? 'their' : 'your'} phone. The entries stay with the owner.`;
    const yes = isOwner ? 'Remove' : 'Leave';
    if (await confirm({ title: `${title}?`, text, yes })) await dispatch(removeMember(partner));
  });
  const confirming = useAction(() => dispatch(confirmMembers({ baby, members: [partner] })));

  return (
    <>
      {partner.awaits === 'owner' && (
        <Notice
          tone="warning"
          text={`The server was restored from a backup. Does ${partner.displayName} still share this log?`}
        >
          <Button title="Yes, let them back in" busy={confirming.busy} onPress={confirming.run} />
        </Notice>
      )}
      <Failure error={parting.error ?? confirming.error} />
      <Button look="soft" colour="health" title={title} busy={parting.busy} onPress={parting.run} />
    </>
  );
};

const SharingScreen = () => {
  const baby = useShownBaby();
  const user = useSelector(selectUser);
  const { members, isOwner } = useMembers();
  const partner = members.find(({ role }) => role === 'partner');

  return (
    <Screen title="Sharing" subtitle={baby.name}>
      <Card list title="Members">
        {members.map(({ userId, displayName, role }) => (
          <Row
            key={userId}
            icon="account-heart-outline"
            title={displayName}
            detail={userId === user.id ? `${ROLES[role]} (you)` : ROLES[role]}
          />
        ))}
      </Card>
      {partner ? (
        <PartnerActions baby={baby} partner={partner} isOwner={isOwner} />
      ) : (
        <InviteCard baby={baby} />
      )}
    </Screen>
  );
};

export default SharingScreen;
