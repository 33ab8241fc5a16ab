import PQueue from "p-queue";
import { currentSession } from "@/store/currentSession";
import type { Session } from "./session/session";

/** State of a service, which each session has its own of. */
export function perSession<State>(make: (session: Session) => State) {
  const states = new WeakMap<Session, State>();
  return (session: Session): State => {
    if (!states.has(session)) states.set(session, make(session));
    return states.get(session) as State;
  };
}

/** Makes `work` run once at a time. Calls that arrive during a run share the next. */
export function oneAtATime(work: (session: Session) => Promise<void>) {
  const stateOf = perSession(() => ({
    queue: new PQueue({ concurrency: 1 }),
    last: Promise.resolve(),
  }));
  return (session = currentSession()): Promise<void> => {
    const state = stateOf(session);
    if (state.queue.size === 0)
      state.last = state.queue.add(() => work(session));
    return state.last;
  };
}
