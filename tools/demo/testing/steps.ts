export function stepsUntil(script, until = Infinity) {
  const steps = [];
  for (const step of script) {
    if (step.at > until) break;
    steps.push(step);
  }
  return steps;
}
