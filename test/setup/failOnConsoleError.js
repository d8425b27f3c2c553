beforeEach(() => {
	jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
	expect(console.error).not.toHaveBeenCalled();
});
