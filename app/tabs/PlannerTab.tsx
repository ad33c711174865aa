export const PlannerTab = () => null;
