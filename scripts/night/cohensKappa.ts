import {mean, sum} from 'd3-array'

/** How well two raters agree beyond chance: 0 is chance and 1 is always. */
export const cohensKappa = <Answer>(answers: Answer[][]): number => {
  const shareWhere = (holds: (pair: Answer[]) => boolean): number => mean(answers, pair => Number(holds(pair))) ?? NaN
  const agreed = shareWhere(([one, other]) => one === other)

  const byChance = sum(
    new Set(answers.flat()),
    answer => shareWhere(([one]) => one === answer) * shareWhere(([, other]) => other === answer)
  )

  return (agreed - byChance) / (1 - byChance)
}
