import { useEffect, useState } from 'react';
import { useApplication } from '@/hooks/useApplication';
import { parseBodyModel, type BodyModel } from './bodyModel';

/** Returns undefined while the model loads, and throws a failure to the error boundary. */
export function useBodyModel(): BodyModel | undefined {
  const { readBodyModel } = useApplication().services;
  const [result, setResult] = useState<{ model: BodyModel } | { error: unknown }>();
  useEffect(() => {
    readBodyModel()
      .then(parseBodyModel)
      .then(
        model => setResult({ model }),
        (error: unknown) => setResult({ error }),
      );
  }, [readBodyModel]);

  if (result && 'error' in result) {
    throw result.error;
  }
  return result?.model;
}
