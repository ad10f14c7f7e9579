export default function UnbuiltRoute() {
  return null;
}
