// Metro gives an asset as a number.
module.exports = 1;
