/**
 * Who sees whom, written plainly and sharing no code with the server. People are numbers, and all are
 * open to each other. Each move returns whether it is allowed.
 */
export function createModel(people: number[]) {
  const vip = new Set(people);
  const incognito = new Set<number>();
  const paused = new Map<number, 'choice' | 'lapse'>();
  const pausesOnLapse = new Set<number>();
  const swipes = people.map(() => [] as { to: number; fact: string; id: string }[]);
  const facts = new Set<string>();
  const is = (a, fact, b) => facts.has(`${a} ${fact} ${b}`);
  const add = (a, fact, b) => facts.add(`${a} ${fact} ${b}`);
  const drop = (a, fact, b) => facts.delete(`${a} ${fact} ${b}`);
  const either = (a, fact, b) => is(a, fact, b) || is(b, fact, a);

  const matched = (a, b) => either(a, 'matched', b);
  const isWaiting = (a, b) => is(a, 'wrote to', b) && !is(b, 'declined', a);
  const approached = (a, b) => ['liked', 'wrote to', 'declined'].some((fact) => is(a, fact, b));

  function sees(a, b) {
    if (either(a, 'blocks', b) || either(a, 'left', b)) return false;
    if (matched(a, b)) return true;
    if (is(b, 'hides from', a) || (incognito.has(b) && !is(b, 'liked', a))) return false;
    return !paused.has(b) || is(a, 'has a request of', b);
  }
  const reaches = (a, b) => sees(a, b) && (matched(a, b) || !(paused.has(a) || paused.has(b)));
  const isOpen = (a, b) => reaches(a, b) && !matched(a, b) && !approached(a, b);

  function swipe(a, fact, b, id) {
    add(a, fact, b);
    swipes[a].push({ to: b, fact, id });
  }

  const moves = {
    like(a, b, id) {
      if (!reaches(a, b) || (is(a, 'passed', b) && !vip.has(a))) return false;
      if (matched(a, b) || is(a, 'liked', b)) return true;
      swipe(a, 'liked', b, id);
      if (is(b, 'liked', a) || isWaiting(b, a)) add(a, 'matched', b);
      return true;
    },
    pass(a, b, id) {
      if (!reaches(a, b)) return false;
      if (!matched(a, b) && !is(a, 'liked', b) && !is(a, 'passed', b)) swipe(a, 'passed', b, id);
      return true;
    },
    rewind(a) {
      const last = swipes[a].at(-1);
      if (!last) return vip.has(a);
      if (!vip.has(a) || matched(a, last.to)) return false;
      swipes[a].pop();
      return drop(a, last.fact, last.to);
    },
    request(a, b, id) {
      if (!reaches(a, b) || matched(a, b) || is(a, 'wrote to', b)) return false;
      add(a, 'wrote to', b);
      if (is(b, 'wrote to', a)) add(a, 'matched', b);
      return incognito.has(a) ? moves.like(a, b, id) : true;
    },
    accept(a, b) {
      if (!sees(a, b)) return false;
      if (isWaiting(b, a)) add(a, 'matched', b);
      return matched(a, b);
    },
    decline(a, b) {
      if (is(b, 'wrote to', a)) add(a, 'declined', b);
      return true;
    },
    block(a, b) {
      const knows = ['has a request of', 'has a seal of', 'blocks'].some((fact) => is(a, fact, b));
      if (!(sees(a, b) || matched(a, b) || knows)) return false;
      add(a, 'blocks', b);
      if (matched(a, b)) add(a, 'left', b);
      return moves.decline(a, b) && moves.decline(b, a);
    },
    unblock(a, b) {
      drop(a, 'blocks', b);
      return true;
    },
    hide(a) {
      if (!vip.has(a)) return false;
      incognito.add(a);
      if (paused.get(a) === 'lapse') paused.delete(a);
      return true;
    },
    show(a) {
      incognito.delete(a);
      return vip.has(a);
    },
    lapse(a) {
      vip.delete(a);
      if (incognito.delete(a) && pausesOnLapse.has(a) && !paused.has(a)) paused.set(a, 'lapse');
      return true;
    },
    buy(a) {
      vip.add(a);
      return true;
    },
    pause(a) {
      paused.set(a, 'choice');
      return true;
    },
    resume(a) {
      paused.delete(a);
      return true;
    },
    pauseOnLapse(a) {
      pausesOnLapse.add(a);
      return true;
    },
    addNumber(a, b) {
      add(a, 'hides from', b);
      return true;
    },
    removeNumber(a, b) {
      drop(a, 'hides from', b);
      return true;
    },
  };

  /** After each move, a request is listed while its sender is seen, and sealed when it goes unmatched. */
  function sortRequests() {
    for (const a of people) {
      for (const b of people) {
        if (isWaiting(b, a) && !matched(a, b) && sees(a, b)) {
          add(a, 'has a request of', b);
          drop(a, 'has a seal of', b);
        } else if (drop(a, 'has a request of', b) && !matched(a, b)) add(a, 'has a seal of', b);
      }
    }
  }

  function outlookOf(a: number) {
    const others = people.filter((b) => b !== a);
    const deck = others.filter((b) => isOpen(a, b) && !is(a, 'passed', b));
    return {
      profiles: others.filter((b) => sees(a, b)),
      photos: others.filter((b) => sees(a, b)),
      deck,
      likesYou: deck.filter((b) => is(b, 'liked', a)).length,
      secondChance: others.filter((b) => isOpen(a, b) && is(a, 'passed', b)).length,
      requests: others.filter((b) => is(a, 'has a request of', b)),
      sealed: others.filter((b) => is(a, 'has a seal of', b)).length,
    };
  }

  return { moves, sortRequests, outlookOf, is, lastSwipeOf: (a: number) => swipes[a].at(-1) };
}
