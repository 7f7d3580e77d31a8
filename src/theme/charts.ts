export const chartSizes = {
  weeklyHeight: 124,
  weeklyBarRadius: 5,
  distributionHeight: 96,
  distributionBarRadius: 2,
} as const;
