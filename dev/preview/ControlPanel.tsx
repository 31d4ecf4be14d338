import { useState, type ReactElement } from 'react';
import type { TextFrame } from '../../src/domain/types/textFrame';
import { useStore } from '../../src/hooks/useStore';
import { fakeSettings } from '../fakes/fakeSettings';
import {
  CATALOGUE_FAULTS,
  type CardSelector,
  type CatalogueFault,
  type PreviewController,
} from './previewController';

const SUGGESTED_CARDS = [
  'Lightning Bolt',
  'Sol Ring',
  'Rhystic Study',
  'Counterspell',
  'Opt',
  'Shock',
];

/** Parses "Lightning Bolt", "Lightning Bolt (M11)" or "Lightning Bolt (M11) 149". */
function parseCardSelector(text: string): CardSelector {
  const [, name = text, setCode, collectorNumber] =
    text.trim().match(/^(.+?) \((\w+)\)(?: (\S+))?$/) ?? [];
  return { name, setCode, collectorNumber };
}

/** Reads the frames of the first case in a JSON Lines file. */
async function readRecordedFrames(file: File): Promise<TextFrame[]> {
  const [firstLine = ''] = (await file.text()).split('\n', 1);
  return (JSON.parse(firstLine) as { frames: TextFrame[] }).frames;
}

function Checkbox(props: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={props.isChecked}
        onChange={event => props.onChange(event.target.checked)}
      />
      {props.label}
    </label>
  );
}

export function ControlPanel({ controller }: { controller: PreviewController }): ReactElement {
  const settings = useStore(fakeSettings);
  const [cardText, setCardText] = useState('Lightning Bolt');
  const [isFooterHidden, setIsFooterHidden] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function runControl(action: () => unknown): Promise<void> {
    try {
      await action();
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <details open={matchMedia('(min-width: 760px)').matches}>
      <summary>Preview controls</summary>
      <fieldset>
        <legend>Camera</legend>
        <input
          type="text"
          aria-label="Card to show"
          list="suggested-cards"
          placeholder="Lightning Bolt (M11) 149"
          value={cardText}
          onChange={event => setCardText(event.target.value)}
        />
        <datalist id="suggested-cards">
          {SUGGESTED_CARDS.map(name => (
            <option key={name} value={name} />
          ))}
        </datalist>
        <Checkbox
          label="Cover the collector line"
          isChecked={isFooterHidden}
          onChange={setIsFooterHidden}
        />
        <button
          onClick={() =>
            runControl(() =>
              controller.showCard({ ...parseCardSelector(cardText), isFooterHidden }),
            )
          }
        >
          Show card to camera
        </button>
        <button onClick={controller.clearCamera}>Take card away</button>
        <label>
          Show recorded frames (JSON Lines)
          <input
            type="file"
            onChange={({ target: { files } }) =>
              runControl(
                async () => files?.[0] && controller.showFrames(await readRecordedFrames(files[0])),
              )
            }
          />
        </label>
        <Checkbox
          label="Deny the camera"
          isChecked={settings.cameraPermission === 'denied'}
          onChange={isDenied =>
            controller.updateSettings({ cameraPermission: isDenied ? 'denied' : 'granted' })
          }
        />
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <Checkbox
          label="Go offline"
          isChecked={!settings.isOnline}
          onChange={isOffline => controller.updateSettings({ isOnline: !isOffline })}
        />
        <Checkbox
          label="Fail the ad"
          isChecked={settings.isAdFailing}
          onChange={isAdFailing => controller.updateSettings({ isAdFailing })}
        />
        <label>
          Catalogue fault
          <select
            onChange={({ target }) =>
              runControl(() => controller.setCatalogueFault(target.value as CatalogueFault))
            }
          >
            {CATALOGUE_FAULTS.map(mode => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </fieldset>
    </details>
  );
}
