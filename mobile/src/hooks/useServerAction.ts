import { useState } from 'react';

interface ServerAction {
  isBusy: boolean;
  problem: string | undefined;
  run(action: () => Promise<unknown>): void;
  clear(): void;
}

/** For what needs the server's answer now, and so cannot be queued. */
export function useServerAction(): ServerAction {
  const [state, setState] = useState<{ isBusy: boolean; problem?: string }>({ isBusy: false });

  async function attempt(action: () => Promise<unknown>): Promise<void> {
    setState({ isBusy: true });
    try {
      await action();
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, problem: (error as Error).message });
    }
  }

  return {
    isBusy: state.isBusy,
    problem: state.problem,
    run(action) {
      if (!state.isBusy) void attempt(action);
    },
    clear: () => setState(({ isBusy }) => ({ isBusy })),
  };
}
