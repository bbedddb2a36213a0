// Runs before the first paint, so that the page never flashes another look while the app loads.
try {
  document.documentElement.style.backgroundColor = localStorage.getItem('arba.pageColor');
} catch {
  // A browser that blocks site data keeps the default look.
}
