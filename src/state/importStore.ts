import { createStore, type StoreApi } from 'zustand/vanilla';

import { countTrackPoints } from '@core/gpx/countTrackPoints';
import type { GpxFile } from '@core/gpx/types';
import { createRouteDraft, type RouteDraft } from '@core/route/draft/routeDraft';
import type { Route } from '@core/route/types';
import { type ImportedGpx, type ImportErrorCode, readGpxDocument } from '@data/gpxImport';
import { runTask } from '@data/runTask';
import type { ExternalDocument } from '@services/documentSource';
import type { Services } from '@services/services';

import type { RouteStore } from './routeStore';

/** The progress bar is redrawn at most this many times for one file. */
const PROGRESS_STEP_COUNT = 50;

export interface ImportPreview {
  status: 'preview';
  fileName: string;
  gpxFile: GpxFile;
  /** Length of each of `gpxFile.tracks`. */
  trackDistancesM: number[];
  selectedTrackIndices: ReadonlySet<number>;
  /** Null when the selected tracks have fewer than two points. */
  draft: RouteDraft | null;
  /** The name of the latest draft that was not null. */
  suggestedName: string;
  /** While `updating`, `draft` is still that of the previous selection. */
  activity: 'idle' | 'updating' | 'saving' | 'saveFailed';
}

export type ImportSession =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string | null; progress: number }
  | { status: 'failed'; fileName: string | null; code: ImportErrorCode }
  | ImportPreview;

export interface ImportState {
  session: ImportSession;
  /** Resolves to true as soon as there is something to show: reading has begun, or has failed. */
  pickFile: () => Promise<boolean>;
  /** Reads the file of an "Open with" request, in place of any current session. */
  openFile: (uri: string) => Promise<void>;
  selectTracks: (trackIndices: ReadonlySet<number>) => Promise<void>;
  /** Resolves to null when the write fails, or when the draft is already being saved. */
  saveDraft: (name: string) => Promise<Route | null>;
  /** Stops any work and frees the file's content. */
  closeSession: () => void;
}

export function createImportStore(
  { documentSource, logger }: Pick<Services, 'documentSource' | 'logger'>,
  routeStore: RouteStore,
): StoreApi<ImportState> {
  let abortController = new AbortController();
  let isPickerOpen = false;

  /** Aborts the running operation and returns the signal of the next one. */
  function startOperation(): AbortSignal {
    abortController.abort();
    abortController = new AbortController();
    return abortController.signal;
  }

  return createStore<ImportState>((set, get) => {
    function reportUnreadableFile(
      fileName: string | null,
      error: unknown,
      signal: AbortSignal,
    ): void {
      logger.logError(`Failed to read document ${fileName ?? '(name unknown)'}`, error);
      if (!signal.aborted) set({ session: { status: 'failed', fileName, code: 'unreadable' } });
    }

    function reportProgress(exactProgress: number): void {
      const { session } = get();
      const progress = Math.round(exactProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (session.status === 'reading' && session.progress !== progress) {
        set({ session: { ...session, progress } });
      }
    }

    async function readDocument(document: ExternalDocument, signal: AbortSignal): Promise<void> {
      const { fileName } = document;
      try {
        if (signal.aborted) return;
        set({ session: { status: 'reading', fileName, progress: 0 } });
        const result = await readGpxDocument(document, { signal, onProgress: reportProgress });
        if (!result) return;
        const session: ImportSession = result.ok
          ? createPreview(fileName, result.value)
          : { status: 'failed', fileName, code: result.code };
        set({ session });
      } catch (error) {
        reportUnreadableFile(fileName, error, signal);
      } finally {
        await document.release().catch((error: unknown) => {
          logger.logError(`Failed to release document ${fileName}`, error);
        });
      }
    }

    return {
      session: { status: 'idle' },

      async pickFile() {
        if (isPickerOpen) return false;
        isPickerOpen = true;
        try {
          const document = await documentSource.pickDocument();
          if (!document) return false;
          void readDocument(document, startOperation());
        } catch (error) {
          reportUnreadableFile(null, error, startOperation());
        } finally {
          isPickerOpen = false;
        }
        return true;
      },

      async openFile(uri) {
        const signal = startOperation();
        set({ session: { status: 'reading', fileName: null, progress: 0 } });
        try {
          await readDocument(await documentSource.openDocument(uri), signal);
        } catch (error) {
          reportUnreadableFile(null, error, signal);
        }
      },

      async selectTracks(selectedTrackIndices) {
        const { session } = get();
        if (session.status !== 'preview' || session.activity === 'saving') return;
        const signal = startOperation();
        const preview = { ...session, selectedTrackIndices };
        set({ session: { ...preview, activity: 'updating' } });
        const draft = await createSelectionDraft(preview, signal);
        if (signal.aborted) return;
        const suggestedName = draft?.summary.name ?? preview.suggestedName;
        set({ session: { ...preview, draft, suggestedName, activity: 'idle' } });
      },

      async saveDraft(name) {
        const { session } = get();
        if (session.status !== 'preview' || !session.draft) return null;
        if (session.activity === 'updating' || session.activity === 'saving') return null;
        const signal = startOperation();
        // After a success the session stays `saving` until it is closed, so it is saved only once.
        set({ session: { ...session, activity: 'saving' } });
        const result = await routeStore.getState().saveRoute(session.draft, name);
        if (signal.aborted) return null;
        if (result.ok) return result.value;
        set({ session: { ...session, activity: 'saveFailed' } });
        return null;
      },

      closeSession() {
        abortController.abort();
        set({ session: { status: 'idle' } });
      },
    };
  });
}

function createPreview(fileName: string, { gpxFile, draft }: ImportedGpx): ImportPreview {
  return {
    status: 'preview',
    fileName,
    gpxFile,
    trackDistancesM: draft.trackDistancesM,
    selectedTrackIndices: new Set(gpxFile.tracks.keys()),
    draft,
    suggestedName: draft.summary.name,
    activity: 'idle',
  };
}

async function createSelectionDraft(
  { gpxFile, fileName, selectedTrackIndices }: ImportPreview,
  signal: AbortSignal,
): Promise<RouteDraft | null> {
  const tracks = gpxFile.tracks.filter((_track, index) => selectedTrackIndices.has(index));
  if (countTrackPoints(tracks) < 2) return null;
  return runTask(createRouteDraft({ ...gpxFile, tracks }, fileName), { signal });
}
