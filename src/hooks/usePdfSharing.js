import { useEffect, useRef, useState } from 'react';
import { useServices } from './useServices';

/**
 * Returns `sharePdf({ html, fileName })` and its `status`: 'idle', 'busy' or
 * 'failed'. Cancelling the sheet is not a failure. Unmounting abandons a PDF in
 * progress and deletes the shared file, so no file of a child outlives the screen.
 */
export function usePdfSharing() {
  const { documents } = useServices();
  const [status, setStatus] = useState('idle');
  const controllerRef = useRef(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      documents.deleteSharedFiles();
    },
    [documents],
  );

  const sharePdf = async ({ html, fileName }) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('busy');
    try {
      await documents.sharePdf({ html, fileName, signal });
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      controllerRef.current = null;
    }
  };

  return { sharePdf, status };
}
