export function SensorStatus(): null {
  return null;
}
