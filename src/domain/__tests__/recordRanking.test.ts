import { rankRecords } from '@/domain/recordRanking';

const listRankedValues = records => rankRecords(records).map(record => record.value);

it('ranks an improvement above a first performance', () => {
  const firstPerformance = { kind: 'e1rm', value: 200, previousValue: null };
  const improvement = { kind: 'maxReps', value: 9, previousValue: 8 };

  expect(listRankedValues([firstPerformance, improvement])).toEqual([9, 200]);
});

it('ranks improvements of one kind by relative gain', () => {
  const smallGain = { kind: 'e1rm', value: 205, previousValue: 200 };
  const largeGain = { kind: 'e1rm', value: 44, previousValue: 40 };

  expect(listRankedValues([smallGain, largeGain])).toEqual([44, 205]);
});
