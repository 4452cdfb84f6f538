import {useEffect, useEffectEvent, useState} from 'react';
import type {OpenInvite} from '@kithbell/contract/invites';
import {useAction, useNow, useServices, type Action} from '../../shared/hooks';

export interface Invites {
  /** Newest first. Null until they have loaded. */
  open: OpenInvite[] | null;
  /** The newest for this screen's purpose. */
  current: OpenInvite | undefined;
  load: Action<[]>;
  create: Action<[]>;
  revoke: Action<[code: string]>;
}

/** The family's open codes. Makes one when none serves the purpose. */
export function useInvites(replaceMemberId: string | undefined): Invites {
  const {family} = useServices();
  const now = useNow();
  const [invites, setInvites] = useState<OpenInvite[] | null>(null);
  const serves = (invite: OpenInvite): boolean =>
    invite.replaceMemberId === (replaceMemberId ?? null);

  const load = useAction(
    async () => {
      const listed = await family.listInvites();
      setInvites(
        listed.some(serves)
          ? listed
          : [await family.createInvite(replaceMemberId), ...listed],
      );
    },
    {inline: true},
  );
  const create = useAction(async () => {
    await family.createInvite(replaceMemberId);
    // A member's new code cancels their earlier one.
    setInvites(await family.listInvites());
  });
  const revoke = useAction(async (code: string) => {
    await family.revokeInvite(code);
    setInvites(held => held && held.filter(invite => invite.code !== code));
  });
  const onOpen = useEffectEvent(() => {
    load.run();
  });
  useEffect(() => onOpen(), [replaceMemberId]);

  const open = invites && invites.filter(({expiresAt}) => expiresAt > now);
  return {open, current: open?.find(serves), load, create, revoke};
}
