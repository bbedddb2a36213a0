// Runs before the first paint, so that the page never flashes another look while the app loads.
document.documentElement.style.backgroundColor = localStorage.getItem('arba.pageColor');
