import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Failure } from '../api/failure';
import type { RootState } from './reducer';
import type { AppDispatch, Task } from './thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export type Outcome<Result> = { ok: true; value: Result } | { ok: false; failure: Failure };

export interface TaskState<Result, Arg> {
  /** Never rejects. */
  run(arg: Arg): Promise<Outcome<Result>>;
  busy: boolean;
  failure: Failure | null;
  reset(): void;
}

/** Runs a task for a screen. `busy` and `failure` describe the latest run. Asking again for what is under way joins it. */
export function useTask<Result, Arg>(task: Task<Result, Arg>): TaskState<Result, Arg> {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<{ busy: boolean; failure: Failure | null }>({
    busy: false,
    failure: null,
  });
  const running = useRef<{ arg: Arg; outcome: Promise<Outcome<Result>> }>(undefined);

  const run = useCallback(
    (arg: Arg): Promise<Outcome<Result>> => {
      if (running.current && isEqual(running.current.arg, arg)) return running.current.outcome;
      setState({ busy: true, failure: null });
      const outcome = dispatch(task(arg as Arg & undefined))
        .unwrap()
        .then(
          (value): Outcome<Result> => ({ ok: true, value }),
          (failure: Failure): Outcome<Result> => ({ ok: false, failure }),
        );
      running.current = { arg, outcome };
      void outcome.then((ended) => {
        if (running.current?.outcome !== outcome) return;
        running.current = undefined;
        setState({ busy: false, failure: ended.ok ? null : ended.failure });
      });
      return outcome;
    },
    [dispatch, task],
  );
  const reset = useCallback(() => setState(({ busy }) => ({ busy, failure: null })), []);

  return { ...state, run, reset };
}
