import { parseArgs } from 'node:util';
import { ROLES } from '@/domain/member/user';
import { idSchema } from '@/domain/schemas';
import { normalizePhone } from '@/domain/signIn/phone';
import { cleanLine } from '@/domain/text';
import { readQuery } from '@/functions/core/firestore';
import { users } from '@/functions/members/collections';
import { changeRole, setRole } from '@/functions/staff/roles';
import { connect } from './lib/adminServer';
import { Problem } from './lib/lifecycle';

const USAGE = `Usage: npm run grant-role -- <phone or account id> <reviewer | moderator | none>
  --name Ruth     how other staff see this person
  --project ID    a real project, through your admin credentials; without it, the running npm start`;

function readArguments(args: string[]) {
  const options = { name: { type: 'string' }, project: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const word = positionals.pop()?.toLowerCase();
  const role = word === 'none' ? null : ROLES.find((known) => known === word);
  const person = positionals.join(' ').trim();
  if (role === undefined || !person) throw new Problem(USAGE);

  const id = idSchema.safeParse(person).data;
  const phone = id ? null : normalizePhone(person);
  if (!id && !phone) throw new Problem(`"${person}" is neither a phone number nor an account id.`);
  return {
    id,
    phone,
    project: values.project,
    grant: { role, name: cleanLine(values.name ?? '') },
  };
}

export async function main(args: string[]) {
  const { id, phone, project, grant } = readArguments(args);
  const server = await connect(project);
  const holders = users(server).where(id ? 'id' : 'phone', '==', id ?? phone);
  const [holder] = await readQuery(holders.where('deletedAt', '==', null));

  // On a real project, a mistyped number must not put a stranger on the committee.
  const mayCreate = !project && phone && grant.role;
  const user = holder
    ? await changeRole(server, holder.id, grant)
    : mayCreate && (await setRole(server, { ...grant, phone }));
  if (!user) throw new Problem(`No account has ${id ?? phone}. Its owner must sign in once first.`);

  const who = [user.staffName, user.phone ?? user.id].filter(Boolean).join(', ');
  console.log(`${who}: ${user.role ?? 'no role'}`);
}
