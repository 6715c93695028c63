// Dates are tested in a zone that has daylight saving.
module.exports = () => {
  process.env.TZ = 'America/New_York';
};
