import { setUpBrowser } from '../setUpBrowser';
import { createUserActions } from '../userActions';

const openApp = setUpBrowser();
const WEEKDAYS = ['segunda', 'terça', 'quarta', 'quinta', 'sexta'];
const PARKS = ['Magic Kingdom', 'EPCOT', 'Animal Kingdom', 'Islands of Adventure', 'Epic Universe'];

test('a Brazilian family with children of 4 and 9 plans five days in Portuguese', async () => {
  const page = await openApp({ settings: null, locale: 'pt-BR', timezoneId: 'America/Sao_Paulo' });
  const { pressButton, openTab, toggleCheckbox, selectRadio, fillField, readScreen } =
    createUserActions(page);

  await pressButton('Continuar');
  expect(await readScreen('Real brasileiro')).toContain('IOF 3,5%');
  await pressButton('Começar minha viagem');
  await pressButton(/^Ver o Trip Pass/);
  await pressButton(/Trip Pass · /);
  await readScreen('Restam 30 dias');
  await pressButton('Fechar');
  await pressButton('Escolher parque');
  await selectRadio('Magic Kingdom');

  await pressButton('Adicione seu grupo');
  await pressButton('Incluir criança');
  await fillField('Idade da pessoa 1', '4');
  await fillField('Altura da pessoa 1', '1,00');
  await pressButton('Incluir criança');
  await fillField('Idade da pessoa 2', '9');
  await pressButton('Concluir');

  await fillField('Sua pergunta', 'minha filha de 4 anos pode ir na Space Mountain?');
  await pressButton('Enviar');
  await pressButton('Só respostas integradas');
  expect(await readScreen(/não é permitido/)).toMatch(/Space Mountain.*112\scm.*100\scm/s);

  await openTab('Roteiro');
  await pressButton('Planejar entre parques');
  await pressButton('Próxima semana');
  for (const name of [...WEEKDAYS.map(weekday => new RegExp(`^${weekday}`)), ...PARKS]) {
    await toggleCheckbox(name);
  }
  await pressButton('Sugerir uma viagem');
  await pressButton('Usar esta viagem');

  await pressButton(/Magic Kingdom Nada ainda/);
  await pressButton('Adicionar parada');
  await fillField(/^Busque/, 'space mountain');
  await pressButton('Adicionar Space Mountain');
  await fillField(/^Busque/, 'sete anões');
  await pressButton('Adicionar Seven Dwarfs Mine Train');
  await pressButton('Concluir');
  expect(await readScreen(/min de fila/)).toMatch(
    /Space Mountain\s+~\d+ min de fila\s+Não pode ir: idade 4/,
  );

  await page.reload();
  await openTab('Roteiro');
  expect(await readScreen('Sua viagem')).toMatch(/5 dias.*Magic Kingdom\s+2 paradas/s);
});
