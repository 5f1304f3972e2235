export function runSteps(stepsByDescription: Record<string, () => void>): void {
  for (const [description, runStep] of Object.entries(stepsByDescription)) {
    console.log(description);
    runStep();
  }
}
