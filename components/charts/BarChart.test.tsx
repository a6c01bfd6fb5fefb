const mockEvaluateVictory = jest.fn();

// Every victory-native component imports this module.
jest.mock('victory-core/es', () => {
  mockEvaluateVictory();
  return jest.requireActual('victory-core/es');
});

it('evaluates victory-native with the bars, not with the app', () => {
  require('../../App');
  expect(mockEvaluateVictory).not.toHaveBeenCalled();

  require('./Bars');
  expect(mockEvaluateVictory).toHaveBeenCalled();
});
