import { getDeviceStats } from '../../dev/testing/comparableStats';
import {
  answerNextQuestion,
  answerQuestions,
  buildSubmission,
  setUpAccount,
  startTest,
} from '../../dev/testing/deviceActions';
import { failCalls } from '../../dev/testing/interceptors';
import { findResumableSession, getCurrentIndex } from '../domain/testSession';

describe('starting a test', () => {
  it('abandons the test in progress, also on the server', async () => {
    const { device, api } = await setUpAccount();
    await startTest(device, 3);

    await startTest(device, 3);
    await device.waitUntilIdle();

    const expectedSessions = [
      { status: 'abandoned' },
      { status: 'inProgress' },
    ];
    expect([...device.progress.sessions.values()]).toMatchObject(
      expectedSessions,
    );
    expect((await api.getProgress(0)).sessions).toMatchObject(expectedSessions);
  });

  it('rejects an empty pool and keeps the test in progress', async () => {
    const { device } = await setUpAccount();
    const session = await startTest(device, 3);

    await expect(
      device.progress.startTest(
        { subjectIds: ['algebra'], mode: 'favourites' },
        5,
      ),
    ).rejects.toThrow(RangeError);

    expect(findResumableSession(device.progress.sessions)).toEqual(session);
  });

  it('retakes exactly the missed questions', async () => {
    const { device } = await setUpAccount();
    const session = await startTest(device, 2);
    await answerNextQuestion(device, session.id, true);
    await answerNextQuestion(device, session.id, false);

    const retake = await device.progress.startRetake(session.id, 'missed');

    expect(retake.items).toMatchObject([
      { questionId: session.items[1].questionId },
    ]);
  });

  it('opens one question as a test', async () => {
    const { device } = await setUpAccount();
    const [question] = device.content.catalog.activeQuestions;

    await device.progress.startSingleQuestionTest(question.id);

    expect(findResumableSession(device.progress.sessions).items).toMatchObject([
      { questionId: question.id },
    ]);
  });
});

describe('submitting an answer offline', () => {
  let device;
  let userId;
  let session;

  beforeEach(async () => {
    ({ device, userId } = await setUpAccount());
    device.setOffline(true);
    session = await device.progress.startTest(
      { subjectIds: ['algebra'], mode: 'seenLeast' },
      3,
    );
  });

  it('raises mastery from 0.5 to 0.6 when it is correct', async () => {
    await answerNextQuestion(device, session.id);

    expect(
      device.progress.stats.subjectStats.get('algebra').mastery,
    ).toBeCloseTo(0.6, 9);
  });

  it('publishes new sessions and stats objects', async () => {
    const { sessions, stats } = device.progress;

    await answerNextQuestion(device, session.id);

    expect(device.progress.sessions).not.toBe(sessions);
    expect(device.progress.stats.questionStats).not.toBe(stats.questionStats);
  });

  it('writes only its session and its outbox entry, in one call', async () => {
    device.storageWrites = [];

    await answerNextQuestion(device, session.id);

    expect(
      device.storageWrites.map(write => Object.keys(write.args[0])),
    ).toEqual([
      [`user/${userId}/sessions/${session.id}`, `user/${userId}/outbox/2`],
    ]);
  });

  it('keeps only the first of two concurrent submissions', async () => {
    const submissions = [
      buildSubmission(device, session.id, false),
      buildSubmission(device, session.id, true),
    ];

    await Promise.all(submissions.map(device.progress.submitAnswer));

    expect(device.progress.stats.overall).toEqual({ answered: 1, correct: 0 });
    expect(device.sync.pendingAnswerCount).toBe(1);
  });

  it('rejects and changes nothing when the write fails', async () => {
    device.storageInterceptor = failCalls('setMany', new Error('Disk full'));

    await expect(answerNextQuestion(device, session.id)).rejects.toThrow(
      'Disk full',
    );

    expect(device.progress.sessions.get(session.id)).toEqual(session);
    expect([device.answeredCount, device.sync.pendingAnswerCount]).toEqual([
      0, 0,
    ]);
  });

  it('can be tried again after a failed write', async () => {
    device.storageInterceptor = failCalls('setMany', new Error('Disk full'), 1);
    await expect(answerNextQuestion(device, session.id)).rejects.toThrow();

    await answerNextQuestion(device, session.id);

    expect([device.answeredCount, device.sync.pendingAnswerCount]).toEqual([
      1, 1,
    ]);
  });

  it('resumes at the next question after a restart', async () => {
    await answerNextQuestion(device, session.id);

    await device.launch();

    expect(
      getCurrentIndex(findResumableSession(device.progress.sessions)),
    ).toBe(1);
  });

  it('gives the same stats after a restart', async () => {
    await answerQuestions(device, 30);
    const statsBefore = getDeviceStats(device);

    await device.launch();

    expect(getDeviceStats(device)).toEqual(statsBefore);
  });
});

it('keeps the choice order and the grade through flagging, syncing and a restart', async () => {
  const { device, api } = await setUpAccount();
  const session = await startTest(device, 1);
  const [{ questionId, choiceOrder }] = session.items;

  await device.favourites.setFavourite(questionId, true);
  await answerNextQuestion(device, session.id, false);
  await device.launch();

  expect(device.progress.sessions.get(session.id).items).toMatchObject([
    { choiceOrder, answer: { correct: false } },
  ]);
  expect((await api.getProgress(0)).sessions[0].items).toMatchObject([
    { choiceOrder, correct: false },
  ]);
});
