import { setUpBrowser } from '../setUpBrowser';
import { createUserActions } from '../userActions';

const openApp = setUpBrowser();

test('a German driver who refuses every permission parks in a garage with no signal', async () => {
  const page = await openApp({
    settings: null,
    locale: 'de-DE',
    arrangeServices: ({ onlineState, location, permissions }) => {
      onlineState.setValue(false);
      location.setPosition(null);
      permissions.promptAnswer = 'denied';
      permissions.setStatus('camera', 'undetermined');
      permissions.setStatus('location', 'undetermined');
    },
  });
  const { pressButton, openTab, toggleCheckbox, fillField, readScreen } = createUserActions(page);

  await pressButton('Weiter');
  await pressButton('Deutschland');
  await pressButton('Reise starten');
  await openTab('Parken');
  await pressButton('Hier geparkt');
  await readScreen('Der Standort ist aus');

  // The bundled zones are the only landmarks that need no connection.
  await pressButton('Markierte Gebiete');
  await pressButton('International Premium Outlets Hoch');
  await pressButton('Schließen');
  await pressButton('Pin setzen');
  await pressButton('Parkplatz speichern');
  expect(await readScreen('Bevor du gehst')).toContain('Markiertes Gebiet – hoch');

  await pressButton('Foto hinzufügen');
  await pressButton('Weiter');
  await readScreen('Die Kamera ist aus');
  await pressButton('Schließen');
  await toggleCheckbox('Türen abgeschlossen');
  await fillField('Notiz', 'Ebene 3, Reihe C');
  await pressButton('Fertig');
  await readScreen('Zum Auto');

  await page.reload();
  await openTab('Parken');
  await pressButton(/^Dein Auto/);
  expect(await readScreen('1 von 5 erledigt')).toContain('Ebene 3, Reihe C');
});
